import { countSmsParts, isGsmText } from './smsText';

/** The only content that may be cut to save an SMS part. */
export interface OptionalContent {
  includesAddress: boolean;
  vehicleDesc: string;
}

type RenderText = (content: OptionalContent) => string;

/**
 * Prefers a text of one part, because an emergency center may not reassemble several. The address
 * is dropped first, then the last words of `vehicleDesc`.
 */
export function fitMessage(renderText: RenderText, vehicleDesc: string): string {
  const fullText = renderText({ includesAddress: true, vehicleDesc });
  const fullPartCount = countSmsParts(fullText);
  if (fullPartCount === 1) return fullText;

  const shorterText = renderText({ includesAddress: false, vehicleDesc });
  // A description in another script is kept, although removing it would save parts.
  const singlePartText = isGsmText(shorterText)
    ? findSinglePartText(renderText, vehicleDesc)
    : null;
  return singlePartText ?? (countSmsParts(shorterText) < fullPartCount ? shorterText : fullText);
}

function findSinglePartText(renderText: RenderText, vehicleDesc: string): string | null {
  const words = vehicleDesc.split(' ');
  for (let wordCount = words.length; wordCount >= 0; wordCount -= 1) {
    const text = renderText({
      includesAddress: false,
      vehicleDesc: words.slice(0, wordCount).join(' '),
    });
    if (countSmsParts(text) === 1) return text;
  }
  return null;
}
