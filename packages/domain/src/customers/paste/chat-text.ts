import { normalizeText } from '../../validation/typed-input';

/** What WhatsApp puts before each of several copied messages: `[8/1 10.15] Rina: `. */
const MESSAGE_HEADER = /^(?:\[\d[^\]\n]*\]|\d+\/\d+\/\d+,? \d+[.:]\d+(?: [ap]m)? -) [^:\n]*:/gim;
/** A tab between spreadsheet cells, as opposed to one that aligns the colon of a label. */
const CELL_SEPARATOR = /\t(?![\t ]*:)/g;
const WHATSAPP_LINK_PREFIX = /(?:https?:\/\/)?wa\.me\//gi;
/** WhatsApp shows `~text~` struck through, which is how people retract a value. */
const STRUCK_TEXT = /(?<!\S)~[^\s~][^~\n]*~(?= +\S)/g;
const LINK_OR_EMAIL = /https?:\/\/\S+|\b[\w.+-]+@[\w.-]+\w/gi;
const EMOJI = /[\u2190-\u2bff\u{1f000}-\u{1faff}]|\u20e3|\ufe0f/gu;
const LIST_MARKER = /^(?:[-•·>]+|\d{1,2}[.)](?!\d))\s*/;

const EMOJI_LABELS: [pattern: RegExp, label: string][] = [
  [/^ *[👤🧑👩👨](?![^\n]*:)/gmu, 'Nama:'],
  [/^ *[📞📱📲☎](?![^\n]*:)/gmu, 'HP:'],
  [/^ *[📍📌🏠🏡](?![^\n]*:)/gmu, 'Alamat:'],
];

const PARTICLES =
  'ya+h?|kak|ka|kk|min|gan|sis|dong|aja|makasih|terima ?kasih|trims|thanks|thank you|thx|tks';
const TRAILING_PARTICLES = new RegExp(String.raw`(?:[\s,.]+(?:${PARTICLES})){1,4}[\s,.!]*$`, 'i');

const CHAT_WORDS = [
  'ya+h?|dong|makasih|terima ?kasih|trims|thanks?|thx|tks|please',
  'hal+o+|hai|hi|hello|ass?alam\\S*|selamat (?:pagi|siang|sore|malam)|pagi|siang|sore|malam|permisi',
  'ok|oke|siap|baik|iya|tolong|mohon|mau|bisa|sudah|udah|belum|masih|lagi|ada|ini|itu|(?:ke|di)?sini|berikut|saya|aku|jangan',
  '(?:di)?kirim\\w*|pengiriman|pesan(?:an)?(?:nya|ku)?|pemesanan|order\\w*|format|form|data|paket\\w*|ongkir|besok|segera',
  'transfer|rekening|rek|bayar|lunas|cod|total|rp|pcs|warna|ukuran|size',
];
const CHAT_PATTERN = new RegExp(
  String.raw`\?|\b(?:${CHAT_WORDS.join('|')})\b|^(?:${PARTICLES})$`,
  'i',
);

/** Splits a chat message into lines without message headers, links, emoji, emphasis or bullets. */
export function splitChatLines(message: string): string[] {
  let text = normalizeText(message.normalize('NFKC').replace(CELL_SEPARATOR, ', '))
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(MESSAGE_HEADER, '')
    .replace(STRUCK_TEXT, '')
    .replace(WHATSAPP_LINK_PREFIX, '')
    .replace(LINK_OR_EMAIL, '');
  for (const [pattern, label] of EMOJI_LABELS) text = text.replace(pattern, label);
  return text
    .replace(EMOJI, ' ')
    .replace(/[*_~`"“”]/g, '')
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim().replace(LIST_MARKER, ''));
}

/** Removes the separators around a value and closing words such as `ya kak`. */
export function trimValue(text: string): string {
  return text
    .replace(/^[\s,.;:=|#/)-]+/, '')
    .replace(TRAILING_PARTICLES, '')
    .replace(/[\s,.;:=|#/(!-]+$/, '');
}

/** Whether `text` is a greeting, a question or an order line. */
export function isConversation(text: string): boolean {
  return CHAT_PATTERN.test(text);
}
