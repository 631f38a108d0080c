title: الطيحان المعمّر
aliases: [طحال معمر مغربي, Moroccan Stuffed Spleen]
about: من أكلات الشارع في فاس، طحال بقر يُحشى بالكفتة والأرز ثم يُقطع شرائح.
course: main
serves: 8
minutes: {prep: 45, cook: 90, wait: 15}
equipment: [فرن]
picture: roast dark
steps:
- do: نفتح في الطحال جيبًا من طرفه العريض دون أن نثقب جوانبه، ونكشط بعض لبّه ونفرمه.
  add: [spleen 1 kg (طحال بقر كامل)]
- do: نخلط اللب باللحم المفروم والأرز المطبوخ واللية والثوم والكزبرة الخضراء والزيتون والليمون المخلل والبهارات والملح.
  add: [minced-beef 400 g, cooked-rice 150 g, tail-fat 80 g (مفرومة), garlic 6, cilantro 1 (مفرومة), green-olive 100 g (مفروم), preserved-lemon 1 (مفروم), paprika 1 tbsp, cumin 1 tbsp, salt 1.5 tsp]
- do: نحشو الجيب دون ضغط ونخيطه بالخيط، ونخزه بإبرة وندهنه بالزيت.
  add: [twine, vegetable-oil 2 tbsp]
  skill: [stuff]
- do: نضعه في صينية مع الماء ونغطيه بورق الألمنيوم، ونخبزه في فرن مسخَّن إلى 180 درجة 90 دقيقة ونكشفه في آخرها.
  add: [water 200 ml, foil 1]
  timer: 90
  skill: [roast]
  cue: يبلغ وسطه 74 درجة.
- do: نتركه 15 دقيقة، ثم ننزع الخيط ونقطعه شرائح.
  wait: 15
