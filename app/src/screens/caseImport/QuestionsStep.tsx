import { ECMO_TYPE_CHOICES, type CaseFileQuestion } from '@primed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { FormLayout } from '../../components/FormLayout';
import { ChoiceCard } from '../../components/ChoiceCard';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { formatFullDate } from '../../localization/formatters';
import { StepHeading } from '../../components/StepHeading';
import { ProcedurePicker } from '../logbook/ProcedurePicker';
import { RolePicker } from '../logbook/RolePicker';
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
        <View role="radiogroup" aria-label={t('logbook.fields.date')} style={styles.choices}>
          {question.choices.map(({ dateOrder, date }) => (
            <ChoiceCard
              key={dateOrder}
              title={date ? formatFullDate(date) : t('caseImport.questions.impossibleDate')}
              description={t(`caseImport.questions.dateOrders.${dateOrder}`)}
              isSelected={answers.dateOrder === dateOrder}
              onSelect={() => onAnswer({ dateOrder })}
            />
          ))}
        </View>
      );
    case 'ecmoType':
      return (
        <View role="radiogroup" aria-label={t('caseImport.questions.ecmoType.title')} style={styles.choices}>
          {ECMO_TYPE_CHOICES.map((ecmoType) => (
            <ChoiceCard
              key={ecmoType}
              title={t(`logbook.procedureTypes.${ecmoType}`)}
              description={t(`caseImport.questions.ecmoTypes.${ecmoType}`)}
              isSelected={answers.ecmoType === ecmoType}
              onSelect={() => onAnswer({ ecmoType })}
            />
          ))}
        </View>
      );
    case 'defaultProcedureType':
      return (
        <ProcedurePicker
          value={answers.defaultProcedureType ?? null}
          onChange={(defaultProcedureType) => onAnswer({ defaultProcedureType })}
        />
      );
    case 'defaultRole':
      return (
        <RolePicker
          value={answers.defaultRole ?? null}
          onChange={(defaultRole) => onAnswer({ defaultRole })}
        />
      );
  }
}

const styles = StyleSheet.create({ choices: { gap: SPACING.sm } });
