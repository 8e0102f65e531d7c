import { addSurveyStation, removeSurveyStation } from "@standpipe/engine";
import { Caption } from "@standpipe/ui";
import type { ReactElement } from "react";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm } from "../../../components/form/use-app-form";
import { useQuantityFormatter } from "../../../state/use-settings";
import { findSurveyStationIssue, SURVEY_STATION_FIELDS } from "../geometry-forms";
import { useGeometryUpdates } from "../use-geometry-updates";
import type { ItemSheetProps } from "./item-sheet-props";

export function SurveyStationSheet({ well, itemIndex, onClose }: ItemSheetProps): ReactElement {
  const formatter = useQuantityFormatter(well.unitSystem);
  const { saveGeometry, confirmRemoval } = useGeometryUpdates();
  const isNew = itemIndex === undefined;
  const wellWithoutStation = isNew ? well : removeSurveyStation(well, itemIndex);
  const form = useAppForm({
    fields: SURVEY_STATION_FIELDS,
    unitSystem: well.unitSystem,
    initialValues: isNew ? undefined : well.surveyStations[itemIndex],
    findIssue: (station) => findSurveyStationIssue(station, addSurveyStation(wellWithoutStation, station), formatter),
  });

  return (
    <FormSheet
      title={isNew ? "Add survey station" : "Edit survey station"}
      form={form}
      onSave={(station) => saveGeometry(addSurveyStation(wellWithoutStation, station))}
      onDelete={isNew ? undefined : () => confirmRemoval("station", wellWithoutStation)}
      onClose={onClose}
    >
      <FieldRow form={form} names={["md", "tvd"]} hasAutoFocus={isNew} />
      <Caption>
        Enter the kick-off, the end of build and any further stations. The shoe and the bit already count.
      </Caption>
    </FormSheet>
  );
}
