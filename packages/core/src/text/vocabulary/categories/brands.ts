import type { CategoryKeywords } from './types';

/** Chains and services that people name instead of what they bought. */
export const BRANDS: CategoryKeywords = {
  food: `starbucks, mcdonald, kfc, burger king, domino, dunkin, chipotle, jollibee, lotteria,
    highlands, phúc long, grabfood, grab food, shopeefood, shopee food, uber eats, doordash,
    deliveroo`,
  groceries: `walmart, costco, kroger, safeway, whole foods, trader joe, tesco, sainsbury, aldi,
    lidl, rewe, edeka, spar, carrefour, auchan, mercadona, migros, coop, co.op, coopmart, co.opmart,
    woolworths, aeon, winmart, vinmart, big c, circle k, 7-eleven, familymart, lawson`,
  transport: `uber, lyft, grab, grabbike, grabcar, gojek, xanh sm, vietjet, ryanair, petrolimex,
    shell, esso, chevron, petronas`,
  shopping: 'amazon, ebay, shopee, lazada, tiki, ikea, uniqlo, zara, h&m, nike, adidas, decathlon',
  bills: 'evn, viettel, vnpt, vinaphone, mobifone, vodafone, verizon, icloud',
  housing: 'airbnb, agoda',
  health: 'pharmacity, long châu, walgreens, cvs, watsons',
  entertainment: 'netflix, spotify, youtube, steam, playstation, nintendo, cgv',
};
