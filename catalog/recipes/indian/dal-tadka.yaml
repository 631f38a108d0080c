title: دال تادكا
aliases: [دال هندي, دال تركا, عدس هندي, Dal Tadka]
about: عدس أصفر تُصب عليه طشة الثوم والكمون لحظة التقديم، وهي التادكا التي سُمّي بها.
course: main
serves: 4
minutes: {prep: 15, cook: 55, wait: 30}
picture: curry yellow
steps:
- do: نغسل العدس وننقعه 30 دقيقة ثم نصفيه.
  add: [toor-dal 250 g]
  wait: 30
  skill: [soak]
- do: نسلقه في الماء مع الكركم بغطاء موارب على نار هادئة 40 دقيقة ونزيل رغوته.
  add: [water 1.2 l, turmeric 0.5 tsp]
  timer: 40
  skill: [simmer, skim]
  cue: تُهرس الحبة بسهولة.
- do: نشوّح البصل والزنجبيل والطماطم في الزيت مع الملح 10 دقائق، ونخلطها بالعدس وهو يغلي.
  add: [onion 1 (مفروم), ginger 15 g, tomato 2 (مفرومة), vegetable-oil 2 tbsp, salt 1.5 tsp]
  timer: 10
  skill: [saute]
  cue: تذوب الطماطم.
- do: نقلي الكمون والثوم والفلفل المجفف في السمن دقيقتين، ونرفعها عن النار ونضيف الفلفل الكشميري ونصبها على الدال.
  group: للطشة
  add: [cumin-seed 1.5 tsp, garlic 5 (شرائح), dried-chili 2, ghee 2 tbsp or vegetable-oil, kashmiri-chili 0.5 tsp]
  timer: 2
  skill: [tasha]
  cue: يصير الثوم ذهبيًا.
