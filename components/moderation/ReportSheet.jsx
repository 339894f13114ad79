import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { REPORT_CATEGORY_LABELS } from '../../constants/reportCategories';
import { useConvention } from '../../context/ConventionContext';
import { LIMITS } from '../../domain/limits';
import { reportFieldsSchema } from '../../domain/schemas/moderation';
import { useCallable } from '../../hooks/useCallable';
import { useTheme } from '../../hooks/useTheme';
import { createFormResolver } from '../../utils/formResolver';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';

function CategoryField({ label, error, value, onChange }) {
  const { tw } = useTheme();
  return (
    <Field label={label} error={error}>
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        {Object.entries(REPORT_CATEGORY_LABELS).map(([category, categoryLabel]) => (
          <Chip
            key={category}
            label={categoryLabel}
            selected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
    </Field>
  );
}

function TargetReportSheet({ visible, onClose, targetKind, targetId }) {
  const { convention } = useConvention();
  const createReport = useCallable('createReport');
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(reportFieldsSchema),
    defaultValues: { category: null, note: '' },
  });

  function sendReport(fields) {
    createReport.mutate({ ...fields, conventionId: convention.id, targetKind, targetId });
  }

  if (createReport.isSuccess) {
    return (
      <BottomSheet
        visible={visible}
        onClose={onClose}
        title="Report sent"
        footer={<Button label="Done" onPress={onClose} />}
      >
        <Notice tone="success" message="The organizers will take a look." />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={`Report this ${targetKind}`}
      subtitle="Only organizers see it, without your name."
      footer={
        <>
          <Notice message={createReport.errorMessage} />
          <Button
            label="Send report"
            pending={createReport.isPending}
            onPress={handleSubmit(sendReport)}
          />
          <Button label="Not now" variant="secondary" onPress={onClose} />
        </>
      }
    >
      <FormField as={CategoryField} control={control} name="category" label="What’s wrong?" />
      <FormField
        as={TextField}
        control={control}
        name="note"
        label="Details (optional)"
        multiline
        maxLength={LIMITS.noteLength}
      />
    </BottomSheet>
  );
}

/** `targetKind` is "message", "post", "table" or "member". The input is kept until `targetId` changes. */
export function ReportSheet(props) {
  return <TargetReportSheet key={props.targetId} {...props} />;
}
