@import "tailwindcss";
@import "uniwind";
@import "../../packages/ui/src/theme/theme.css";

@source "./src";
@source "../../packages/ui/src";
