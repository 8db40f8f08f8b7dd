import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Spacing } from '@/constants/theme';

import { Row } from './Layout';
import { Text } from './Text';
import { TextLink, type TextLinkProps } from './TextLink';

export function SectionHeader({
  title,
  link,
}: {
  title: string;
  link?: TextLinkProps;
}): ReactElement {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {link && <TextLink {...link} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: Spacing.xs },
});
