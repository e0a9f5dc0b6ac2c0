import type { DrinkType } from '@homnay/contracts';

import { anyOf, mergeLexicon, type Lexicon } from '../text';

/** The first match wins, so `trà sữa` is tea and `nước cam` is juice. */
export const DRINKS: Lexicon<DrinkType> = [
  [
    'sports_drink',
    anyOf`sports? drinks?, gatorade, powerade, pocari(?: sweat)?, revive, aquarius, lucozade,
      electrolytes?, isotonic, (?:nước )?(?:điện giải|bù khoáng), nước (?:uống )?thể thao`,
  ],
  [
    'soda',
    anyOf`sodas?(?! water), soft drinks?, fizzy drinks?, cokes?, colas?, coca(?:[ -]?cola)?, pepsi,
      sprite, fanta, 7 ?up, dr pepper, mountain dew, root beer, ginger ale, pop, tonic, mirinda,
      nước ngọt, nước có gas?, xá xị, 🥤`,
  ],
  [
    'tea',
    anyOf`teas?, matcha, oolong, chamomile, earl grey, boba, chai latte, masala chai, trà,
      chè (?:xanh|tươi), nước (?:chè|vối), 🍵, 🧋`,
  ],
  [
    'coffee',
    anyOf`coffees?, espressos?, lattes?, cappuccinos?, americanos?, mochas?, macchiato, flat white,
      cold brew, cortado, decaf, frappuccino, cafe, café, cà phê, cà fê, bạc (?:xỉu|sỉu),
      (?:nâu|đen) đá, ☕`,
  ],
  [
    'juice',
    anyOf`juices?, oj, smoothies?, lemonade, coconut water, sinh tố,
      nước (?:ép|cam|chanh|dừa|mía|táo|dứa|bưởi|ổi|trái cây|hoa quả), (?:cam|táo|dứa) (?:ép|vắt),
      🧃`,
  ],
  [
    'beer',
    anyOf`beers?, lager, ale, ipa, stout, pilsner, guinness, heineken, budweiser, bia, 🍺, 🍻`,
  ],
  [
    'wine',
    anyOf`wines?, champagne, prosecco, merlot, chardonnay, cabernet, pinot, sauvignon, riesling,
      rosé, rượu(?! mạnh| đế), vang, sâm panh, 🍷, 🥂`,
  ],
  ['milk', anyOf`milk, milkshakes?, sữa, milo, 🥛`],
  [
    'other',
    anyOf`energy drinks?, red ?bull, monster, kombucha, hot chocolate, cocoa, (?:protein )?shake,
      cider, cocktails?, whiske?y, vodka, gin, rum, tequila, soju, sake, broth, (?:nước )?tăng lực,
      bò húc, sting, ca ?cao, rượu \w+, nước (?:sâm|yến|rau má)`,
  ],
  ['water', anyOf`waters?, seltzer, aquafina, lavie, evian, dasani, nước, 💧, 🚰, 💦`],
];
export const DRINK = mergeLexicon(DRINKS);

/** Drinks that are part of another after `and`, as in `gin and tonic`. */
export const MIXER = anyOf`milk, tonic, coke, soda, sữa`;

export const DRINK_VERB = anyOf`drank, drunk(?! driv), (?<!(?:a|soft|sports|energy) )drink,
  drinking, chugged, downed, sipped, sipping, gulped, guzzled, knocked back, hydrated,
  (?<!đồ |thức |ăn )uống(?! thuốc| vitamin), nốc, nhâm nhi`;

/** Verbs that mean drinking only before a drink. */
export const CONSUMPTION_VERB = anyOf`had, having, finished, consumed, enjoyed, enjoying, took,
  polished off, làm, tu, nạp, quất, xử`;

/** Milliliters per unit. Ounces, pints, quarts and gallons are US measures. */
export const VOLUME_UNITS: Lexicon<number> = [
  [1, anyOf`mls?, cc, mill?ilit(?:er|re)s?, mils?, mi ?li ?lít, mi ?li`],
  [10, anyOf`cl, centilit(?:er|re)s?`],
  [100, anyOf`dl, decilit(?:er|re)s?`],
  [1000, anyOf`lit(?:er|re)s?, ltrs?, lít, lit, l`],
  [29.5735, anyOf`(?:fl\.? ?|fluid )?(?:oz|ounces?)`],
  [473.176, anyOf`pints?`],
  [946.353, anyOf`quarts?`],
  [3785.41, anyOf`gallons?`],
];
export const VOLUME_UNIT = mergeLexicon(VOLUME_UNITS);

export const CONTAINER = anyOf`glass(?:es)?, cups?, mugs?, bottles?, cans?, shots?, cartons?, sips?,
  ly, li, cốc, tách, chai, lon, bình, hộp, chén, ngụm, vại`;

/** Words that describe a drink without making the message about anything else. */
export const DRINK_MODIFIER = anyOf`big, large, small, medium, tall, full, hot, cold, iced?, warm,
  fresh, black, green, white, red, herbal, orange, apple, sparkling, still, tap, mineral, plain,
  diet, double, more, another, morning, afternoon, intake, hydration, drink, lọc, suối, khoáng, đá,
  nóng, lạnh, ấm, đen, xanh, tươi, ép, lớn, nhỏ, đầy, (?:không|ít) đường, lượng`;

/** Liquids that are measured in litres and not drunk. */
export const OTHER_LIQUID = anyOf`gas, gasoline, petrol, diesel, fuel, oil, paint, shampoo, syrup,
  medicine, bill, plants?, tank, xăng, dầu, nhớt, thuốc, siro, tưới, tiền nước,
  nước (?:mắm|giặt|rửa|hoa(?! quả)|tương|xả)`;

/** The user will state a value in the next message. */
export const DEFERRAL = anyOf`ask me, let me (?:check|see|look), not sure how, hold on,
  will tell you, hỏi (?:tôi|mình), để (?:tôi|mình) (?:xem|coi|kiểm tra), (?:chưa|không) (?:rõ|nhớ)`;
