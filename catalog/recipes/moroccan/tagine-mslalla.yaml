title: اللحم بالزيتون المسلالة
aliases: [طاجين المسلالة, Lamb with Meslalla Olives]
about: يُطبخ في موسم الزيتون بحبّه الأخضر المرصوص، فيغطي الزيتون اللحم كله.
course: main
serves: 4
minutes: {prep: 15, cook: 120}
picture: tagine green
steps:
- do: نسلق الزيتون في ماء يغمره 10 دقائق، ثم نصفيه ونشطفه.
  add: [green-olive 400 g (مرصوص منزوع النوى), water]
  timer: 10
  skill: [blanch]
  cue: تخف ملوحته ومرارته.
- do: نقلّب اللحم مع البصل والثوم وزيت الزيتون والبهارات والملح على نار متوسطة 10 دقائق.
  add: [bone-in-lamb 1 kg, onion 1 (مبشور), garlic 4, olive-oil 3 tbsp, ground-ginger 1.5 tsp, turmeric 1 tsp, black-pepper 0.5 tsp, salt 0.5 tsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم قليلًا.
- do: نضيف الماء، ونطهو تحت الغطاء على نار هادئة 80 دقيقة.
  add: [water 600 ml]
  timer: 80
  skill: [stew]
  cue: يطرى اللحم.
- do: نضيف الزيتون والكزبرة الخضراء وعصير الليمون، ونطهو دون غطاء 20 دقيقة.
  add: [cilantro 0.5 (مفرومة), lemon-juice 3 tbsp]
  timer: 20
  cue: يثخن المرق ويغلّف الزيتون.
