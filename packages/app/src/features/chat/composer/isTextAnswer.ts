/** A question shown for less than this may not have been noticed by someone who is typing. */
const MIN_NOTICE_TIME_MS = 1000;

export interface ComposerTimes {
    questionShownAt: number;
    typingStartedAt: number;
    sentAt: number;
}

/** Whether sent text answers the displayed question, or is an ordinary message that the question interrupted. */
export function isTextAnswer({ questionShownAt, typingStartedAt, sentAt }: ComposerTimes): boolean {
    return questionShownAt <= typingStartedAt || sentAt - questionShownAt >= MIN_NOTICE_TIME_MS;
}
