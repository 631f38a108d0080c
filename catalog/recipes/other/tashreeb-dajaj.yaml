title: تشريب دجاج
aliases: [تشريب دجاج عراقي, تشريب دياي, تشريب أصفر, ثريد دجاج عراقي, Iraqi Chicken Tashreeb]
about: غداء عراقي من خبز مسقي بمرق أصفر بالكركم ونومي البصرة، وفوقه الدجاج والبصل والحمص.
course: main
serves: 4
minutes: {prep: 15, cook: 65}
picture: fatteh yellow
steps:
- do: نحمّر الدجاج في الزيت في قدر واسعة على نار فوق المتوسطة 5 دقائق لكل وجه.
  add: [chicken-pieces 1.2 kg (بالعظم), vegetable-oil 2 tbsp]
  timer: 5
  skill: [brown]
  cue: يصير الجلد ذهبيًا.
- do: نخفف النار، ونقلّب معه البصل والثوم والكركم والبهارات 5 دقائق.
  add: [onion 3 (شرائح عريضة), garlic 4, turmeric 1.5 tsp, mixed-spice 1 tsp]
  timer: 5
  skill: [saute]
  cue: يذبل البصل ويصفر.
- do: نضيف الماء واللومي والملح، وحين يغلي نغطي القدر على نار هادئة 20 دقيقة.
  add: [water 1.5 l, dried-lime 3 (مثقوب), salt 2 tsp]
  timer: 20
  skill: [simmer]
  cue: يصفر المرق وتفوح رائحة اللومي.
- do: نضيف البطاطس والحمص، ونكمل الطبخ والقدر مغطاة 25 دقيقة.
  add: [potato 2 (أرباع), cooked-chickpea 240 g]
  timer: 25
  skill: [stew]
  cue: تلين البطاطس وتبلغ حرارة الدجاج 74 درجة عند العظم.
- do: نكسّر الخبز في صحون عميقة ونغرف عليه المرق حتى يتشربه، ثم نوزع فوقه الدجاج والخضار والحمص.
  add: [tannour-bread 3 or gluten-free-bread 10]
