// Splits chat lines at labels such as `Nama penerima :` and `No. HP`.
import type { Party } from '../customer';

export type SegmentKind = keyof typeof LABEL_WORDS | 'unlabelled' | 'blank';

export interface Segment {
  kind: SegmentKind;
  label: string;
  text: string;
}

const PHONE_WORD = String.raw`(?:hp|hape|nope|wa|whats ?app|handphone|ponsel|tele?p(?:on)?|telfon|tlpn?|tel|phone|mobile|kontak|contact|cp)`;
const NUMBER_WORD = String.raw`(?:no|nomor|nomer|nmr)`;
const CITY_WORD = String.raw`(?:kota|kabupaten|kab\.?|kodya|city)`;
const VILLAGE_WORD = String.raw`(?:kelurahan|kel\.?|desa|dusun)`;
const SENDER_WORDS = 'pengirim|sender|dropship(?:per)?|dari|from';
const RECIPIENT_WORDS =
  'penerima|recipient|receiver|kepada(?: yth)?|kpd|yth|untuk|(?:ship )?to|tujuan';

const LABEL_WORDS = {
  other:
    '(?:nama )?(?:barang|produk)|pesanan|order(?:an)?|jumlah|qty|total|harga|kurir|ekspedisi|catatan|note|e-?mail',
  phone: String.raw`(?:${NUMBER_WORD}\.? ?)?${PHONE_WORD}(?:\.? ?/ ?${PHONE_WORD})*|${NUMBER_WORD}(?= ?: ?[+(]?[068]\d\d|\.? (?:0|\+?62)8\d\d| penerima| pengirim)`,
  postal: 'kode ?pos|kd\\.? ?pos|post(?:al)? ?code|zip(?: code)?',
  city: String.raw`${CITY_WORD}(?: ?(?:/|atau) ?${CITY_WORD})?`,
  province: 'pro[vp]insi|prov|province',
  locality: String.raw`${VILLAGE_WORD}(?: ?/ ?${VILLAGE_WORD})?|kecamatan|kec|rt(?: ?/? ?rw)?|rw|blok|no\.? rumah|patokan|ancer(?:-ancer|2)?`,
  address: '(?:shipping |delivery )?address|(?:detail )?alamat|almt|(?:nama )?jalan|lokasi',
  name: String.raw`(?:atas )?nama|(?:full )?name|a[./]n|(?:nm|pembeli|pemesan|customer)(?= ?:)`,
  /** Its value can hold a name, a phone and an address together. */
  party: `(?:data )?(?:${SENDER_WORDS}|${RECIPIENT_WORDS})|(?:di)?kirim(?:kan|in)? ke(?! alamat| sini)`,
};

const LABEL_KINDS = Object.keys(LABEL_WORDS) as (keyof typeof LABEL_WORDS)[];
const QUALIFIERS = String.raw`(?:nya)?(?:\.? (?:lengkap|aktif|tet[ae]p|saya|di|rumah|kirim|pengiriman|pengirim|penerima|tujuan|pemesan|pembeli|customer|number|name|phone|address))*`;
/** A hint in brackets, which order templates often leave unclosed, and then the colon. */
const LABEL_END = String.raw`\.?(?: ?\([^:)]{0,60}\)?| ?[+&/][a-z +&/]{1,30})? ?[:=]`;
const LABEL_GROUPS = LABEL_KINDS.map((kind) => `(${LABEL_WORDS[kind]})`).join('|');
const LABEL_PATTERN = new RegExp(
  String.raw`\b(?:${LABEL_GROUPS})${QUALIFIERS}(?![a-z'])(?:${LABEL_END})?`,
  'gi',
);
const UNKNOWN_LABEL = /^[a-z][a-z ./()&-]{0,40}:/i;
/** `Dari` also begins directions to a house. */
const DIRECTIONS = /\b(?:arah|belok|lurus|masuk)\b/i;
const PAYMENT_WORDS = /\b(?:transfer|tf|rek|rekening)\b/i;

/** Without a colon, most label words are ordinary words of an address or a sentence. */
function isLabel(kind: SegmentKind, label: string, textBefore: string, textAfter: string): boolean {
  if (/[:=]$/.test(label)) return true;
  if (/^\D*\?/.test(textAfter)) return false;
  if (UNKNOWN_LABEL.test(label + textAfter) && textBefore === '' && kind === 'name') return false;
  switch (kind) {
    case 'phone':
      return /^[ .;-]*[+(]?\d{2}/.test(textAfter) || textBefore + textAfter === '';
    case 'postal':
      return true;
    case 'name':
      return !PAYMENT_WORDS.test(textBefore);
    case 'address':
      return /alamat|almt|address/i.test(label);
    case 'party':
      return (
        /penerima|pengirim|kirim/i.test(label) || (textBefore === '' && !DIRECTIONS.test(textAfter))
      );
    default:
      return false;
  }
}

function splitLine(line: string): Segment[] {
  if (line === '') return [{ kind: 'blank', label: '', text: '' }];
  const labels = [...line.matchAll(LABEL_PATTERN)]
    .map((match) => ({
      kind:
        LABEL_KINDS.find((_kind, index) => match[index + 1] !== undefined) ?? ('other' as const),
      label: match[0],
      start: match.index,
      end: match.index + match[0].length,
    }))
    .filter(({ kind, label, start, end }) =>
      isLabel(kind, label, line.slice(0, start), line.slice(end)),
    );
  const segments = labels.map(({ kind, label, end }, index): Segment => ({
    kind,
    label: label.replace(/ ?[:=]$/, ''),
    text: line.slice(end, labels[index + 1]?.start).trim(),
  }));

  const leadingText = line.slice(0, labels[0]?.start).trim();
  if (leadingText === '') return segments;
  const kind = UNKNOWN_LABEL.test(leadingText) ? 'other' : 'unlabelled';
  return [{ kind, label: '', text: leadingText }, ...segments];
}

const SENDER_LABEL = new RegExp(String.raw`\b(?:${SENDER_WORDS})(?:nya)?\b`, 'i');
export const RECIPIENT_LABEL = new RegExp(
  String.raw`\b(?:${RECIPIENT_WORDS}|pengiriman|ke)(?:nya)?\b`,
  'i',
);

/** A sender's block also ends at a blank line, and at a second name or phone that has no party. */
function endsSenderBlock(block: Segment[], { kind, label }: Segment): boolean {
  const filledKinds = block.filter(({ text }) => text !== '').map((segment) => segment.kind);
  if (kind === 'blank') return filledKinds.length > 0;
  if (RECIPIENT_LABEL.test(label)) return true;
  if (kind === 'name') return filledKinds.includes('name') || filledKinds.includes('party');
  return kind === 'phone' && filledKinds.includes('phone');
}

/**
 * Returns the segments that describe `party`. Text outside a sender's block is the recipient's,
 * and also the sender's when the message has no such block.
 */
export function listPartySegments(lines: string[], party: Party): Segment[] {
  const segmentsByParty: Record<Party, Segment[]> = { sender: [], recipient: [] };
  let owner: Party = 'recipient';
  for (const segment of lines.flatMap(splitLine)) {
    if (SENDER_LABEL.test(segment.label)) owner = 'sender';
    else if (endsSenderBlock(segmentsByParty.sender, segment)) owner = 'recipient';
    segmentsByParty[owner].push(segment);
  }
  return segmentsByParty.sender.length > 0 ? segmentsByParty[party] : segmentsByParty.recipient;
}
