title: مفلق
aliases: [مفلق حساوي, مفلق بالروبيان, Mufallaq]
about: قمح مفلوق يُطبخ مفلفلًا كالكبسة مع الروبيان المجفف في الأحساء والقطيف.
course: main
serves: 4
minutes: {prep: 15, cook: 60, wait: 60}
picture: rice-bowl orange
steps:
- do: ننقع الجريش والروبيان كلًا وحده ساعة ونصفيهما.
  add: [cracked-wheat 400 g (خشن), dried-shrimp 80 g]
  wait: 60
  skill: [soak]
- do: نشوّح البصل في الزيت 10 دقائق.
  add: [onion 3 (مفروم), vegetable-oil 4 tbsp]
  timer: 10
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الروبيان والثوم والطماطم والبهارات واللومي ونقلب 6 دقائق.
  add: [garlic 4, tomato 2 (مفرومة), gulf-spice 1 tbsp, dried-lime 2]
  timer: 6
  skill: [reduce]
  cue: تتسبك.
- do: نضيف الجريش والماء والملح، ونغطي على نار هادئة 42 دقيقة.
  add: [water 1 l, salt 1.5 tsp]
  timer: 42
  skill: [simmer]
  cue: يجف الماء وتلين الحبات.
