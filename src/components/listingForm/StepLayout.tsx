import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import {
  getPreviousStep,
  LISTING_STEPS,
  type ListingDraft,
  type ListingStep,
} from '../../services/listing/listingDraft';
import { sizes, spacing } from '../../theme/tokens';
import { BottomBar } from '../ui/BottomBar';
import { Button, type ButtonProps } from '../ui/Button';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { ScrollContent } from '../ui/ScrollContent';
import { StepProgress } from '../ui/StepProgress';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import type { DraftMedia } from './useDraftMedia';

export interface StepProps {
  draft: ListingDraft;
  media: DraftMedia;
  /** The error of a failed save that led back to this step. */
  saveError: unknown;
  onStepChange: (step: ListingStep, saveError?: unknown) => void;
}

interface StepLayoutProps extends Pick<StepProps, 'draft' | 'onStepChange'> {
  action: ButtonProps;
  /** Stays visible above the buttons. */
  notice?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function StepLayout({
  draft,
  onStepChange,
  action,
  notice,
  scrollRef,
  children,
}: StepLayoutProps): ReactElement {
  const { t } = useTranslation(['listing', 'common']);
  const previousStep = getPreviousStep(draft.step);
  const progress = {
    step: LISTING_STEPS.indexOf(draft.step) + 1,
    stepCount: LISTING_STEPS.length,
  };
  const isDraftSaved = draft.mode === 'new' && draft.isModified;
  const title = t(`form.steps.${draft.step}.title`);

  useAnnouncement(title);

  return (
    <>
      <View style={styles.progress}>
        <StepProgress
          label={t('form.progress', progress)}
          currentStep={progress.step}
          stepCount={progress.stepCount}
        />
      </View>
      <ScrollContent
        ref={scrollRef}
        gap="lg"
        contentContainerStyle={action.isLoading && styles.locked}
      >
        <Column>
          <Text variant="caption" tone="muted">
            {t(
              isDraftSaved ? 'form.progressWithDraft' : 'form.progress',
              progress,
            )}
          </Text>
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </Column>
        {children}
      </ScrollContent>
      <BottomBar>
        {notice}
        <Row gap="sm">
          {previousStep && (
            <Button
              label={t('common:actions.back')}
              variant="secondary"
              onPress={() => onStepChange(previousStep)}
            />
          )}
          <Column flex={1}>
            <Button {...action} />
          </Column>
        </Row>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: spacing.md, paddingHorizontal: sizes.gutter },
  locked: { pointerEvents: 'none' },
});
