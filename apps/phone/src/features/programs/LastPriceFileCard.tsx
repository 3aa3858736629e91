import { useNavigation } from '@react-navigation/native';
import { getLastPricedProgram } from '@studio/domain/programs/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { Card, QueryView, Row, RowGroup, Section, Text } from '../../ui/index.ts';
import { FileSummary } from './FileSummary.tsx';
import { programsLink } from './links.ts';
import { useText } from './text.ts';

export function LastPriceFileCard(): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  return (
    <Section title={t('lastFile')}>
      <QueryView query={useRead(getLastPricedProgram, {})} skeletonRows={2}>
        {({ program }) =>
          program?.priceFile ? (
            <Card onPress={() => navigation.navigate('Program', { programId: program.id })}>
              <Text weight="semibold">{program.name}</Text>
              <FileSummary file={program.priceFile} />
            </Card>
          ) : (
            <RowGroup>
              <Row
                title={t('noPrices')}
                subtitle={t('noPricesHint')}
                onPress={() => programsLink.open(navigation)}
              />
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
