title: مطيط
aliases: [مطيط باللبن, مطيط صنعاني, Matit]
about: حساء من دقيق الشعير واللبن يُغمس فيه الخبز في صباحات المرتفعات الباردة.
course: soup
serves: 4
minutes: {prep: 10, cook: 22}
picture: soup cream
steps:
- do: نشوّح البصل والثوم والفلفل الحار في السمن 5 دقائق.
  add: [onion 1 (مفروم), garlic 2, green-chili 1, ghee 2 tbsp or vegetable-oil]
  timer: 5
  skill: [saute]
  cue: يصفر البصل.
- do: نخفق دقيق الشعير بالماء واللبن والملح والزعتر حتى تختفي الكتل.
  add: [barley-flour 70 g, water 2 cup, buttermilk 2 cup, salt 1 tsp, dried-thyme 1 tsp]
  skill: [whisk]
- do: نصبه على البصل ونحركه دون توقف على نار هادئة 17 دقيقة.
  timer: 17
  skill: [cook-yogurt]
  cue: يثخن وتزول رائحة الدقيق.
