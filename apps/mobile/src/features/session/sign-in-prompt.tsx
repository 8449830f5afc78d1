import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../client/use-account';
import { useDescribeRefusal } from '../../i18n/use-describe-refusal';
import { Button } from '../../ui/button';
import { PinnedContent } from '../../ui/font-scale';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';

/** Shown above the tab bar while the server rejects the session. Offline work can continue. */
export function SignInPrompt(): ReactNode {
  const { t } = useLingui();
  const { tones } = useColors();
  const { accessProblem } = useSyncStatus();
  const describeRefusal = useDescribeRefusal();
  if (!accessProblem) return null;
  return (
    <PinnedContent>
      <Row style={[styles.prompt, { backgroundColor: tones.waiting.background }]}>
        <Fill accessible role="alert" aria-live="polite">
          <Text variant="label" tone="waiting">
            {describeRefusal({ code: accessProblem })}
          </Text>
          <Text variant="detail" tone="waiting">
            {t`Unsent work stays on this phone.`}
          </Text>
        </Fill>
        <Button
          label={t`Sign in`}
          size="compact"
          onPress={() => router.navigate('/sign-in-again')}
        />
      </Row>
    </PinnedContent>
  );
}

const styles = StyleSheet.create({ prompt: { padding: SPACING.md } });
