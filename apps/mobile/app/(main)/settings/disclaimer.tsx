export { DisclaimerReviewScreen as default } from "../../../src/features/disclaimer/disclaimer-review-screen";
