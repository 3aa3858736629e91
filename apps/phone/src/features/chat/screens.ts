import { ChatScreen, ChatWithScreen } from './ChatScreen.tsx';
import { GroupScreen, NewGroupScreen } from './GroupScreen.tsx';
import { NewChatScreen } from './NewChatScreen.tsx';

export const chatScreens = {
  Chat: ChatScreen,
  ChatWith: ChatWithScreen,
  NewChat: NewChatScreen,
  NewGroup: NewGroupScreen,
  Group: GroupScreen,
};
