import { Platform } from 'react-native';

const CLOSING_MS = 600;

/**
 * On an iPhone the image picker answers while it is still sliding away, and tells nobody when it has gone.
 * A sheet that opens or closes in that time can be left stuck, so the answer is held back until then.
 */
export async function onceClosed<Answer>(picking: Promise<Answer>): Promise<Answer> {
  const answer = await picking;
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, CLOSING_MS));
  return answer;
}
