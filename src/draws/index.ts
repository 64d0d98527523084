export { createDraw, insertDraw, listDrawReplies, MAX_DRAW_COUNT } from './drawRecords';
export { selectReplies, type ReplyUsage } from './selectReplies';
