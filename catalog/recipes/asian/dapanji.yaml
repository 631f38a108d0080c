title: دابانجي
aliases: [دجاج الطبق الكبير, دجاج أويغوري بالبطاطس, Dapanji]
about: يخنة من مطاعم الطرق في شينجيانغ، تُغرف فوق نودلز عريضة.
course: main
serves: 5
minutes: {prep: 20, cook: 50}
picture: stew red
steps:
- do: نحمّر الدجاج في الزيت مع السكر 8 دقائق.
  add: [chicken-pieces 1 kg (صغيرة), vegetable-oil 4 tbsp, sugar 2 tsp]
  timer: 8
  skill: [brown]
  cue: يتحمر الجلد.
- do: نضيف الثوم والزنجبيل والبهارات والفلفل المجفف ومعجون الطماطم ونقلّب دقيقتين.
  add: [garlic 6, ginger 20 g, star-anise 2, sichuan-pepper 2 tsp, dried-chili 6, tomato-paste 2 tbsp]
  timer: 2
  cue: يحمر الزيت.
- do: نضيف البطاطس وصلصة الصويا والملح والماء، ونطهو مغطى على نار هادئة 30 دقيقة.
  add: [potato 3 (قطع كبيرة), soy-sauce 2 tbsp or coconut-aminos, salt 1 tsp, water 600 ml]
  timer: 30
  skill: [stew]
  cue: الدجاج ينفصل عن العظم.
- do: نضيف الفلفل الرومي والبصل ونكمل دون غطاء 5 دقائق، ونسلق النودلز وحدها حتى تلين ونغرف اليخنة فوقها.
  add: [bell-pepper 2 (مربعات), onion 1, noodle 250 g optional]
  timer: 5
  cue: تثخن الصلصة.
