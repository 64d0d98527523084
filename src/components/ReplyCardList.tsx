import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import { createEntrance, type ColorName } from '../design';
import { listDrawReplies } from '../draws';
import type { Draw } from '../storage';
import { ReplyCard } from './ReplyCard';

interface ReplyCardListProps {
  draw: Draw;
  color?: ColorName;
}

/** The cards of one draw. They enter staggered whenever the draw changes. */
export function ReplyCardList({ draw, color }: ReplyCardListProps): ReactNode {
  return listDrawReplies(draw).map((reply, index) => (
    <Animated.View entering={createEntrance(index)} key={`${draw.id}/${reply.replyId}`}>
      <ReplyCard color={color} replyNumber={index + 1} reply={reply} />
    </Animated.View>
  ));
}
