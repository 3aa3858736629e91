import type { Episode } from '@studio/domain/episodes/episode';
import { STAGES, statusOfStage, type Stage } from '@studio/domain/episodes/stages';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewRef } from '../../../ui/useOpeningScroll.ts';
import { EditingStage } from './EditingStage.tsx';
import { FilmingStage } from './FilmingStage.tsx';
import { PreparationStage } from './PreparationStage.tsx';
import { PromotionStage } from './PromotionStage.tsx';
import { PublishingStage } from './PublishingStage.tsx';
import { ResultsStage } from './ResultsStage.tsx';
import { StageFrame, type StageProps } from './StageFrame.tsx';

const CONTENTS: Record<Stage, ComponentType<StageProps>> = {
  prep: PreparationStage,
  filming: FilmingStage,
  editing: EditingStage,
  publishing: PublishingStage,
  promotion: PromotionStage,
  results: ResultsStage,
};

interface TimelineProps {
  episode: Episode;
  currentStageRef: ViewRef;
}

export function Timeline({ episode, currentStageRef }: TimelineProps): ReactElement {
  return (
    <View>
      {STAGES.map((stage) => {
        const Content = CONTENTS[stage];
        const status = statusOfStage(episode, stage);

        return (
          <View key={stage} ref={stage === episode.stage ? currentStageRef : undefined}>
            <StageFrame episode={episode} stage={stage} status={status}>
              <Content episode={episode} status={status} />
            </StageFrame>
          </View>
        );
      })}
    </View>
  );
}
