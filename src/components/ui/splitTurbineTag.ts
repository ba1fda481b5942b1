const MAX_SINGLE_LINE_LENGTH = 6;
const LAST_WORD_PATTERN = /^(.+)[\s_/-]+(\S+)$/;
const TRAILING_NUMBER_PATTERN = /^(.*\D)(\d+\D?)$/;

/** Splits a long tag into the prefix that a site's turbines share and the part that differs. */
export function splitTurbineTag(tag: string): { prefix?: string; identifier: string } {
  if (tag.length <= MAX_SINGLE_LINE_LENGTH) {
    return { identifier: tag };
  }
  const match = LAST_WORD_PATTERN.exec(tag) ?? TRAILING_NUMBER_PATTERN.exec(tag);
  return { prefix: match?.[1], identifier: match?.[2] ?? tag };
}
