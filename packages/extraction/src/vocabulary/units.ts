/** Matches a unit of measure at the start of a text. A single capital is a tax class instead. */
export const UNIT_PATTERN =
  /^ ?(?:[glm]|[Kk][GgMm]|[CcMm][LlMm]|[Ll][Bb][Ss]?|[Oo][Zz]|[Gg][Aa][Ll]|[Ll][Tt][Rr]|[Ll][ií]t(?:res?|ers?|ros?)?|kWh|mi)(?!\p{L})/u;
