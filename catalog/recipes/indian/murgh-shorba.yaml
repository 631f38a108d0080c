title: شوربة الدجاج الهندية
aliases: [مورغ شوربا, Murgh Shorba]
about: مرق دجاج مغولي بالهيل والقرفة، تُفتتح به الولائم.
course: soup
serves: 4
minutes: {prep: 15, cook: 60}
picture: soup golden
steps:
- do: نشوّح البصل والبهارات الصحيحة ومعجون الزنجبيل والثوم في الزيت 6 دقائق.
  add: [onion 1 (شرائح), cardamom 4, cinnamon-stick 1, clove 3, black-peppercorn 1 tsp, ginger-garlic-paste 1 tbsp, vegetable-oil 1 tbsp]
  timer: 6
  skill: [saute]
  cue: يشقرّ البصل.
- do: نضيف الدجاج والكركم والملح والماء، ونزيل الرغوة ونطهو مغطى على نار هادئة 50 دقيقة.
  add: [chicken-pieces 600 g, turmeric 0.25 tsp, salt 1.5 tsp, water 1.5 l]
  timer: 50
  skill: [skim, simmer]
  cue: ينفصل عن العظم.
- do: نصفّي المرق، ونفتت فيه لحم الدجاج ونضيف النعناع وعصير الليمون.
  add: [mint 8 g (مفروم), lemon-juice 1.5 tbsp]
