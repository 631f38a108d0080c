title: طاجن جمبري سويسي
aliases: [جمبري بالصلصة الحمراء, Suez Shrimp Tagen]
about: جمبري خليج السويس في صلصة بالكرفس والفلفل، يدخل الفرن دقائق فقط.
course: main
serves: 4
minutes: {prep: 15, cook: 32}
equipment: [فرن, طاجن]
picture: tagine red
steps:
- do: نشوّح البصل والثوم والفلفل الرومي والكرفس في الزيت 7 دقائق.
  add: [onion 2 (شرائح), garlic 5 (مهروس), green-bell-pepper 1 (شرائح), celery 1 (مفروم), vegetable-oil 3 tbsp]
  timer: 7
  skill: [saute]
  cue: تذبل الخضار.
- do: نضيف الطماطم والكمون والشطة والملح، ونسبّكها 12 دقيقة.
  add: [tomato 4 (مبشورة), cumin 1.5 tsp, chili-powder 0.5 tsp, salt 1.25 tsp]
  timer: 12
  skill: [reduce]
  cue: تثخن جيدًا.
- do: نخلطها بالجمبري وعصير الليمون في الطاجن، ونخبزه في فرن مسخّن مسبقًا على 220 درجة 12 دقيقة.
  add: [shrimp 600 g (مقشر ومنظف), lemon-juice 2 tbsp]
  timer: 12
  skill: [bake]
  cue: يتقوس الجمبري ويصير معتمًا.
