title: قورمة الدجاج
aliases: [كورما دجاج, دجاج كورما, Chicken Korma]
about: طبق أعراس مغولي بلا طماطم ولا كركم، صلصته من الزبادي والبصل المقلي.
course: main
serves: 4
minutes: {prep: 20, cook: 55}
equipment: [خلاط]
picture: curry cream
steps:
- do: نقلي البصل في السمن على نار متوسطة 15 دقيقة، ونرفعه ونبقي السمن.
  add: [onion 3 (شرائح رفيعة), ghee 5 tbsp or vegetable-oil]
  timer: 15
  skill: [caramelise-onions]
  cue: يصير ذهبيًا متساوي اللون.
- do: نطحن البصل مع الكاجو والزبادي حتى ينعم.
  add: [cashew 40 g or melon-seed, yogurt 250 g or coconut-yogurt]
  skill: [blend]
- do: نضع في السمن الهيل والقرنفل ثم الدجاج ومعجون الزنجبيل والثوم والبهارات والملح، ونقلّب 8 دقائق.
  add: [cardamom 6, clove 4, chicken-pieces 1 kg, ginger-garlic-paste 2 tbsp, coriander 1 tbsp, kashmiri-chili 1 tsp, mace 0.25 tsp, salt 2 tsp]
  timer: 8
  skill: [brown]
  cue: يصفرّ الدجاج قليلًا.
- do: نضيف خليط الزبادي والماء ونحرّك حتى يغلي، ثم نغطي على نار هادئة 28 دقيقة ونعطّر بماء الكادي.
  add: [water 1 cup, kewra-water 1 tsp optional]
  timer: 28
  skill: [cook-yogurt, simmer]
  cue: يطفو السمن ويكاد الدجاج ينفصل عن العظم.
