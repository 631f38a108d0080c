title: حشو المجبوس
aliases: [حشو, حشو كويتي, حشو الكبسة, Machboos Hashu]
about: بصل ونخي وزبيب يُنثر على وجه الأرز في الكويت، ويجمع الحلو والحامض.
course: side
serves: 6
minutes: {prep: 10, cook: 45, wait: 60}
picture: saute golden
steps:
- do: ننقع الحمص المجروش ساعة.
  add: [chana-dal 120 g]
  wait: 60
  skill: [soak]
- do: نسلقه في ماء يغمره 28 دقيقة ونصفيه.
  add: [water]
  timer: 28
  skill: [boil]
  cue: تُهرس الحبة بسهولة.
- do: نقلّب البصل دون دهن على نار متوسطة 10 دقائق.
  add: [onion 5 (مفروم)]
  timer: 10
  cue: يجف ماؤه.
- do: نضيف الزيت والحمص والزبيب والبهارات والملح ونقلب 7 دقائق.
  add: [vegetable-oil 3 tbsp, raisin 80 g, ground-dried-lime 2 tsp, ground-cardamom 0.5 tsp, turmeric 0.25 tsp, salt 0.75 tsp]
  timer: 7
  skill: [saute]
  cue: يصير ذهبيًا وينتفخ الزبيب.
