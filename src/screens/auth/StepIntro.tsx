import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing, useTheme } from '../../theme';

interface StepIntroProps {
  icon: IconName;
  heading: string;
  children: ReactNode;
}

export function StepIntro({ icon, heading, children }: StepIntroProps): ReactElement {
  const { isLargeText } = useTheme();
  useAnnouncement(heading);

  return (
    <View style={styles.intro}>
      {!isLargeText && <IconCircle icon={icon} size={72} />}
      <Text role="heading" variant="display" style={styles.heading}>
        {heading}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingVertical: spacing.sm },
  heading: { marginTop: spacing.sm },
});
