import { EditEpisodeScreen } from './EditEpisodeScreen.tsx';
import { EpisodeScreen } from './EpisodeScreen.tsx';
import { EpisodesScreen } from './EpisodesScreen.tsx';
import { NewEpisodesScreen } from './NewEpisodesScreen.tsx';

export const episodeScreens = {
  Episodes: EpisodesScreen,
  Episode: EpisodeScreen,
  NewEpisodes: NewEpisodesScreen,
  EditEpisode: EditEpisodeScreen,
};
