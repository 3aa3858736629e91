import { isolateIn } from '@studio/domain/language/language';
import { PAPER_LABELS, type Paper } from '@studio/domain/papers/paper';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LanguageContext, useDirection } from '../../language/language.ts';
import { Card, Fact, Inline, MediaImage, space, Stack, Text, useColors } from '../../ui/index.ts';
import { FixedScheme } from '../../ui/theme.ts';
import { Ink } from './Ink.tsx';

function Signatures({ paper: { signatures, stamp, language } }: { paper: Paper }): ReactElement {
  const colors = useColors();

  return (
    <View style={styles.signatures}>
      {signatures.map(({ role, name, path }) => (
        <View key={role} style={styles.signature}>
          <View style={[styles.signatureLine, { borderColor: colors.outline }]}>
            <Ink path={path} />
          </View>
          <Text variant="secondary" weight="medium" centered>
            {isolateIn(language, name)}
          </Text>
          <Text variant="caption" color="muted" centered>
            {role}
          </Text>
        </View>
      ))}
      <MediaImage link={stamp} fit="contain" label={PAPER_LABELS.stamp[language]} style={styles.stamp} />
    </View>
  );
}

function PaperCard({ paper }: { paper: Paper }): ReactElement {
  const colors = useColors();
  const direction = useDirection();
  const { language, companyName, title, number, warning, amount, facts, terms } = paper;

  return (
    <View style={{ direction }}>
      <Card>
        <View style={[styles.letterhead, { borderColor: colors.accent }]}>
          <Inline wrap>
            <Text variant="heading">{isolateIn(language, companyName)}</Text>
            <View style={styles.titleAndNumber}>
              <Text variant="secondary" weight="semibold">
                {title}
              </Text>
              <Text variant="secondary" color="muted" selectable>
                {isolateIn(language, number)}
              </Text>
            </View>
          </Inline>
        </View>
        {warning ? (
          <Card tone="danger">
            <Text color="danger" weight="semibold" centered>
              {warning}
            </Text>
          </Card>
        ) : null}
        <Stack gap="none" align="center">
          <Text variant="secondary" color="muted">
            {amount.label}
          </Text>
          <Text variant="figure" centered>
            {amount.value}
          </Text>
        </Stack>
        {facts.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
        {terms && (
          <Stack gap="xs" align="flex-start">
            <Text variant="secondary" color="muted">
              {terms.label}
            </Text>
            <Text variant="secondary">{isolateIn(language, terms.value)}</Text>
          </Stack>
        )}
        <Signatures paper={paper} />
      </Card>
    </View>
  );
}

/** Dark ink on white, and in the document's language and direction, whatever the app's are. */
export function PaperPreview({ paper }: { paper: Paper }): ReactElement {
  return (
    <FixedScheme value="light">
      <LanguageContext value={paper.language}>
        <PaperCard paper={paper} />
      </LanguageContext>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({
  letterhead: { paddingBottom: space.md, borderBottomWidth: 2 },
  titleAndNumber: { flexGrow: 1, alignItems: 'flex-end' },
  signatures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: space.md },
  signature: { width: '46%' },
  signatureLine: { marginBottom: space.xs, borderBottomWidth: StyleSheet.hairlineWidth },
  stamp: { width: 104, height: 104 },
});
