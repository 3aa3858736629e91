import { ChatScreen } from './ChatScreen.tsx';
import { ChatWithScreen } from './ChatWithScreen.tsx';
import { GroupScreen } from './GroupScreen.tsx';
import { NewChatScreen } from './NewChatScreen.tsx';
import { NewGroupScreen } from './NewGroupScreen.tsx';

export const chatScreens = {
  Chat: ChatScreen,
  ChatWith: ChatWithScreen,
  NewChat: NewChatScreen,
  NewGroup: NewGroupScreen,
  Group: GroupScreen,
};
