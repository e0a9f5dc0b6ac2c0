import type { PhraseList } from '../phrases';

/**
 * January to December, with inflected forms separated by spaces. Any prefix of three or more
 * letters is an abbreviation. Where languages disagree on one, the first language wins.
 */
export const MONTH_NAMES = {
  en: `january, february, march, april, may, june, july, august, september, october, november,
    december`,
  es: `enero, febrero, marzo, abril, mayo, junio, julio, agosto, septiembre, octubre, noviembre,
    diciembre`,
  fr: `janvier, février, mars, avril, mai, juin, juillet, août, septembre, octobre, novembre,
    décembre`,
  de: `januar jänner, februar, märz mrz, april, mai, juni, juli, august, september, oktober,
    november, dezember`,
  pt: `janeiro, fevereiro, março, abril, maio, junho, julho, agosto, setembro, outubro, novembro,
    dezembro`,
  it: `gennaio, febbraio, marzo, aprile, maggio, giugno, luglio, agosto, settembre, ottobre,
    novembre, dicembre`,
  nl: `januari, februari, maart mrt, april, mei, juni, juli, augustus, september, oktober,
    november, december`,
  nordic: `januar, februar, marts, april, maj, juni, juli, augusti, september, oktober, november,
    desember`,
  id: `januari, februari, maret mac, april, mei, juni, julai, agustus ogos agt, september, oktober,
    november, desember disember`,
  pl: `stycznia styczeń, lutego luty, marca marzec, kwietnia kwiecień, maja, czerwca czerwiec,
    lipca lipiec, sierpnia sierpień, września wrzesień, października, listopada, grudnia grudzień`,
  cs: `ledna leden, února, března březen, dubna duben, května květen, června červen,
    července červenec, srpna srpen, září, října říjen, listopadu, prosince prosinec`,
  sk: `januára, februára, marca, apríla, mája, júna, júla, augusta, septembra, októbra, novembra,
    decembra`,
  hr: `siječnja, veljače, ožujka, travnja, svibnja, lipnja, srpnja, kolovoza, rujna, listopada,
    studenoga, prosinca`,
  hu: `január, február, március, április, május, június, július, augusztus, szeptember, október,
    november, december`,
  ro: `ianuarie, februarie, martie, aprilie, mai, iunie, iulie, august, septembrie, octombrie,
    noiembrie, decembrie`,
  tr: 'ocak, şubat, mart, nisan, mayıs, haziran, temmuz, ağustos, eylül, ekim, kasım, aralık',
  fi: `tammikuuta, helmikuuta, maaliskuuta, huhtikuuta, toukokuuta, kesäkuuta, heinäkuuta, elokuuta,
    syyskuuta, lokakuuta, marraskuuta, joulukuuta`,
  tl: `enero, pebrero, marso, abril, mayo, hunyo, hulyo, agosto, setyembre, oktubre, nobyembre,
    disyembre`,
} satisfies Record<string, PhraseList>;

export type DayPeriod = 'morning' | 'noon' | 'afternoon' | 'night';

export const DAY_PERIODS: readonly (readonly [DayPeriod, PhraseList])[] = [
  ['morning', 'am, a.m., a.m, a. m., sáng, sang, sa, in the morning, de la mañana, du matin'],
  ['noon', 'trưa, trua'],
  ['afternoon', 'pm, p.m., p.m, p. m., chiều, chieu, ch, in the afternoon, de la tarde'],
  ['night', 'tối, toi, đêm, khuya, in the evening, at night, de la noche, du soir'],
];

/** Words after the hour, as in `19h30` or `19 Uhr`. */
export const HOUR_WORDS: PhraseList = "h, giờ, gio, uhr, uur, o'clock";

export const MINUTE_WORDS: PhraseList = 'phút, phut, p';
