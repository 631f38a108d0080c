title: مرسة
aliases: [مرسة جيزانية, مرسه, Marsa]
about: عجين مخبوز يُمرس بالموز، ويقدمه أهل جازان إلى جانب السمك المالح.
course: breakfast
serves: 4
minutes: {prep: 15, cook: 14}
picture: porridge golden
steps:
- do: نخلط الدقيق والملح بالماء عجينة لينة.
  add: [whole-wheat-flour 300 g, salt 0.5 tsp, water 260 ml]
  skill: [mix-batter]
- do: نفردها بيد مبللة بسمك الإصبع في مقلاة غير لاصقة، ونطهوها على نار متوسطة 7 دقائق لكل وجه.
  timer: 7
  skill: [pan-fry]
  cue: ينضج قلبها.
- do: نفتتها ساخنة ونمرسها مع الموز مرسًا خشنًا.
  add: [banana 4]
  skill: [mash]
- do: نصب عليها السمن والعسل.
  add: [ghee 4 tbsp or coconut-oil, honey 4 tbsp]
