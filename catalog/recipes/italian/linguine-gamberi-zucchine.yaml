title: لينغويني بالروبيان والكوسا
aliases: [مكرونة بالجمبري والكوسة, باستا بالقريدس, Shrimp and Zucchini Linguine]
about: طبق صيفي في مطاعم السواحل الإيطالية، تذوب فيه الكوسا فتغني عن الكريمة.
course: main
serves: 4
minutes: {prep: 15, cook: 25}
picture: long-pasta pink
steps:
- do: نشوّح الروبيان في زيت الزيتون على نار عالية 3 دقائق ونرفعه.
  add: [shrimp 400 g (مقشر ومنظف), olive-oil 4 tbsp]
  timer: 3
  skill: [saute]
  cue: يصير ورديًا معتمًا.
- do: نطهو الكوسا والثوم والملح في المقلاة نفسها على نار متوسطة 10 دقائق.
  add: [zucchini 400 g (شرائح رقيقة), garlic 2 (مفروم), salt 0.5 tsp]
  timer: 10
  cue: تطرى الكوسا وتتفتت أطرافها.
- do: نسلق اللينغويني في ماء مغلي مملح 9 دقائق.
  add: [linguine 350 g or gluten-free-pasta, water, salt]
  timer: 9
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
- do: نقلّبها مع الكوسا والروبيان ومغرفة من ماء السلق، ونرش بشر الليمون والبقدونس.
  add: [lemon-zest 1 tsp, parsley 2 tbsp (مفروم)]
