import { CASE_ROLES, PROCEDURE_TYPES, type CaseFileQuestion } from '@primed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FormLayout } from '../../components/FormLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectionCard } from '../../components/SelectionCard';
import { Text } from '../../components/Text';
import { PROCEDURE_COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { formatFullDate } from '../../localization/formatters';
import { StepHeading } from '../certification/StepHeading';
import type { DraftStepProps } from './ColumnsStep';
import { ContinueButton } from './ContinueButton';
import { setAnswers, type ImportAnswers } from './importDraft';

export function QuestionsStep({ draft, isBusy, onChange, onConfirm }: DraftStepProps): ReactNode {
  const { t } = useTranslation();
  const { questions } = draft.result;
  const isAnswered = questions.every(({ kind }) => draft.answers[kind]);
  return (
    <FormLayout footer={<ContinueButton isBusy={isBusy} isDisabled={!isAnswered} onPress={onConfirm} />}>
      <StepHeading
        title={t('caseImport.questions.heading')}
        hint={t('caseImport.questions.hint', { count: questions.length })}
      />
      {questions.map((question) => (
        <Card key={question.kind}>
          <View>
            <Text role="heading" variant="bodyStrong">
              {question.kind === 'dateOrder'
                ? t('caseImport.questions.dateOrder.title', { value: question.exampleValue })
                : t(`caseImport.questions.${question.kind}.title`)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`caseImport.questions.${question.kind}.hint`, { count: question.rowCount })}
            </Text>
          </View>
          <AnswerChoices
            question={question}
            answers={draft.answers}
            onAnswer={(answer) => onChange(setAnswers(draft, answer))}
          />
        </Card>
      ))}
    </FormLayout>
  );
}

interface AnswerChoicesProps {
  question: CaseFileQuestion;
  answers: ImportAnswers;
  onAnswer(answer: ImportAnswers): void;
}

function AnswerChoices({ question, answers, onAnswer }: AnswerChoicesProps): ReactNode {
  const { t } = useTranslation();
  switch (question.kind) {
    case 'dateOrder':
      return (
        <View role="radiogroup" aria-label={t('logbook.fields.date')} style={styles.dateOrders}>
          {question.choices.map(({ dateOrder, date }) => (
            <SelectionCard
              key={dateOrder}
              title={date ? formatFullDate(date) : t('caseImport.questions.impossibleDate')}
              description={t(`caseImport.questions.dateOrders.${dateOrder}`)}
              isSelected={answers.dateOrder === dateOrder}
              onSelect={() => onAnswer({ dateOrder })}
            />
          ))}
        </View>
      );
    case 'defaultProcedureType':
      return (
        <View style={styles.procedureTypes}>
          {PROCEDURE_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`logbook.procedureTypes.${type}`)}
              dotColor={PROCEDURE_COLORS[type]}
              isSelected={answers.defaultProcedureType === type}
              onPress={() => onAnswer({ defaultProcedureType: type })}
            />
          ))}
        </View>
      );
    case 'defaultRole':
      return (
        <SegmentedControl
          label={t('logbook.fields.role')}
          options={CASE_ROLES.map((role) => ({ value: role, label: t(`logbook.roles.${role}`) }))}
          value={answers.defaultRole ?? null}
          onChange={(defaultRole) => onAnswer({ defaultRole })}
        />
      );
  }
}

const styles = StyleSheet.create({
  dateOrders: { gap: SPACING.sm },
  procedureTypes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
