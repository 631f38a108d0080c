title: دجاج بالكاجو
aliases: [دجاج صيني بالكاجو, فراخ بالكاجو, Cashew Chicken]
about: يُحمّص الكاجو وحده ويضاف في النهاية حتى لا تليّنه الصلصة.
course: main
serves: 4
minutes: {prep: 15, cook: 13}
picture: saute golden
steps:
- do: نحمّص الكاجو في مقلاة جافة على نار متوسطة 3 دقائق ونرفعه.
  add: [cashew 100 g]
  timer: 3
  skill: [toast]
  cue: يصير ذهبيًا.
- do: نغلف الدجاج بالنشا والفلفل الأبيض، ونقلّبه في الزيت على نار قوية 6 دقائق.
  add: [chicken-breast 550 g (مكعبات), cornstarch 1.5 tbsp, white-pepper 0.25 tsp, vegetable-oil 3 tbsp]
  timer: 6
  skill: [stir-fry]
  cue: لا أثر للون الوردي.
- do: نضيف البصل والفلفل الرومي والثوم ونقلّب دقيقتين.
  add: [onion 1 (مربعات), bell-pepper 1 (مربعات), garlic 3 (مفروم)]
  timer: 2
  cue: يشف البصل.
- do: نصب صلصة الصويا وصلصة المحار والماء ونغليها دقيقة، ثم نعيد الكاجو.
  add: [soy-sauce 1.5 tbsp or coconut-aminos, oyster-sauce 2 tbsp or coconut-aminos, water 90 ml]
  timer: 1
  cue: تغلف الصلصة الدجاج.
