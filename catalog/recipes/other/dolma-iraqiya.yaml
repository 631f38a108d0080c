title: دولمة عراقية
aliases: [دولمة, دولمه بغدادية, Iraqi Dolma]
about: بصل وسلق وخضار محشوة في قدر واحد فوق الريش والباقلاء، تُقلب في صينية غداء الجمعة.
course: main
labels: [classic, guests]
serves: 8
minutes: {prep: 80, cook: 85, wait: 15}
equipment: [مقورة]
picture: stuffed red
steps:
- do: نقوّر الكوسا والباذنجان ونفرغ الفلفل.
  add: [zucchini 4, baby-eggplant 4, green-bell-pepper 3]
  skill: [core]
- do: نشق البصل حتى قلبه ونسلقه 10 دقائق ونفصل طبقاته، ثم نغمس السلق في الماء نفسه حتى يذبل.
  add: [onion 4, chard 1]
  timer: 10
  skill: [blanch]
  cue: تنفصل طبقات البصل دون أن تتمزق.
- do: نخلط الأرز المغسول باللحم والطماطم والثوم والبقدونس ومعجون الطماطم والزيت والبهارات والملح.
  add: [short-grain-rice 3 cup, minced-lamb 400 g, tomato 3 (مفرومة), garlic 6, parsley 1, tomato-paste 3 tbsp, vegetable-oil 0.5 cup, mixed-spice 1 tbsp, salt 3 tsp]
- do: نحشو الخضار إلى ثلاثة أرباعها، ونلف طبقات البصل والسلق على باقي الحشوة.
  skill: [stuff, roll-leaves]
- do: نفرش القدر بالريش والفول الأخضر، ونرصّ البصل ثم الخضار ثم السلق، ونثقّلها بصحن.
  add: [lamb-chop 600 g, fresh-fava 250 g]
- do: نصب الماء مع دبس الرمان وعصير الليمون والملح، وبعد الغليان نغطيها على نار هادئة 75 دقيقة.
  add: [water 3.5 cup, pomegranate-molasses 4 tbsp, lemon-juice 4 tbsp, salt 1 tsp]
  timer: 75
  cue: يجف السائل ويلين الأرز، واللحم ناضج من الداخل.
- do: نتركها 15 دقيقة، ثم نرفع الصحن ونقلب القدر في صينية.
  wait: 15
  skill: [flip-pot]
