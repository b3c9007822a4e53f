import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Header, IconCircle, Row, Screen, Text } from '../../../components';
import { spacing } from '../../../theme';

function Section({ icon, title, paragraphs }) {
  return (
    <Column gap={spacing.md}>
      <Row gap={spacing.md}>
        <IconCircle icon={icon} size={36} />
        <Text role="heading" variant="subheading">
          {title}
        </Text>
      </Row>
      {paragraphs.map(({ lead, text }) => (
        <Text key={text} color="textSecondary" style={styles.paragraph}>
          {Boolean(lead) && <Text variant="bodyStrong">{`${lead} `}</Text>}
          {text}
        </Text>
      ))}
    </Column>
  );
}

/** The texts under `account.<name>`. `sectionIcons` lists its sections in order. */
export function LegalDocument({ name, sectionIcons }) {
  const { t } = useTranslation();
  const { title, summaryTitle, summary, sections } = t(`account.${name}`, { returnObjects: true });

  return (
    <Screen isScrollable header={<Header title={title} />}>
      <Column gap={spacing.xxl}>
        <Card tone="accent">
          <Column>
            <Text variant="heading">{summaryTitle}</Text>
            <Text style={styles.paragraph}>{summary}</Text>
          </Column>
        </Card>
        {Object.entries(sectionIcons).map(([sectionName, icon]) => (
          <Section key={sectionName} icon={icon} {...sections[sectionName]} />
        ))}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ paragraph: { lineHeight: 24 } });
