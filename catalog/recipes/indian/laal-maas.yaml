title: لال ماس
aliases: [لحم راجستان الأحمر, Laal Maas]
about: كاري صيادي راجستان الحار، يُدخَّن في آخره بالقرنفل والسمن.
course: main
serves: 4
minutes: {prep: 20, cook: 110, wait: 25}
equipment: [خلاط]
picture: curry red
steps:
- do: ننقع الفلفل المجفف في الماء الساخن 20 دقيقة، ثم نطحنه بمائه مع الثوم والزبادي والبهارات.
  add: [dried-chili 10, water 0.5 cup, garlic 10, yogurt 200 g or coconut-yogurt, coriander 1 tbsp, kashmiri-chili 2 tsp]
  wait: 20
  skill: [soak, blend]
- do: نحمّر البصل واللحم والهيل الأسود في معظم السمن 18 دقيقة.
  add: [onion 3 (شرائح), goat 1 kg or bone-in-lamb (قطع بالعظم), black-cardamom 2, ghee 5 tbsp or mustard-oil]
  timer: 18
  skill: [brown]
  cue: يصير البصل واللحم بنيين.
- do: نضيف المعجون والملح ونقلّب على نار متوسطة 10 دقائق.
  add: [salt 2 tsp]
  timer: 10
  skill: [bhuna]
  cue: ينفصل السمن.
- do: نصب الماء ونغطي على نار هادئة 80 دقيقة.
  add: [water 2 cup]
  timer: 80
  skill: [braise]
  cue: ينفصل اللحم عن العظم.
- do: نضع الفحم المشتعل في وعاء معدني وسط القدر وعليه القرنفل وباقي السمن، ونغطي 3 دقائق قرب نافذة مفتوحة ثم نرفعه.
  add: [charcoal 1, clove 3]
  wait: 3
  skill: [smoke]
  cue: يعبق اللحم برائحة الدخان.
