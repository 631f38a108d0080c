title: صبور محشي كويتي
aliases: [صبور مشوي, صبور بالحشو, Kuwaiti Stuffed Sboor]
about: سمك دسم كثير الشوك يُحشى بالكزبرة والصبار ويُشوى حتى يسيل دهنه.
course: main
serves: 4
minutes: {prep: 30, cook: 55}
equipment: [فرن]
picture: whole-fish brown
steps:
- do: نفتح السمك من الظهر وننظفه ونملّحه.
  add: [hilsa 1.5 kg, salt 2 tsp]
  skill: [clean-seafood]
- do: نشوّح البصل والثوم في الزيت 8 دقائق، ونضيف الكزبرة الخضراء والشبت والبهارات والتمر الهندي.
  add: [onion 3 (مفروم), garlic 6, vegetable-oil 2 tbsp, cilantro 1, dill 0.5, fish-spice 1 tbsp, ground-dried-lime 2 tsp, tamarind 30 g (منقوع ومصفى)]
  timer: 8
  skill: [saute]
  cue: يذبل البصل.
- do: نفرد الحشو داخله، ونشويه مفتوحًا في فرن مسخَّن إلى 210 درجات 45 دقيقة. ننتبه لشوكه الرفيع عند الأكل.
  timer: 45
  skill: [stuff, roast]
  cue: تتحمر أطرافه ويتفتت.
