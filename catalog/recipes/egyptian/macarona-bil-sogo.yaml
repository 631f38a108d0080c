title: مكرونة بالسجق
aliases: [مكرونة بالسجق الشرقي, معكرونة بالنقانق, باستا بالسجق, Egyptian Sausage Pasta]
about: معكرونة بصلصة حمراء تأخذ طعمها من دهن السجق وبهاراته.
course: main
serves: 4
minutes: {prep: 10, cook: 35}
picture: short-pasta red
steps:
- do: نحمّر السجق في الزيت على نار متوسطة 8 دقائق، ثم نقطعه حلقات ونعيده.
  add: [sujuk 400 g (طازج), vegetable-oil 1 tbsp]
  timer: 8
  skill: [brown]
  cue: يتحمر وينزل دهنه.
- do: نضيف البصل والفلفل الرومي والثوم ونقلّب 5 دقائق.
  add: [onion 1 (شرائح), green-bell-pepper 1 (شرائح), garlic 3 (مفروم)]
  timer: 5
  skill: [saute]
  cue: يذبل البصل.
- do: نصب الطماطم المصفاة مع الكمون والملح، ونطهو على نار هادئة 12 دقيقة.
  add: [passata 450 ml, cumin 0.5 tsp, salt 0.25 tsp]
  timer: 12
  skill: [simmer]
  cue: تتسبك الصلصة والسجق ناضج من الداخل.
- do: نسلق المعكرونة في ماء مملح 10 دقائق، وننقلها إلى الصلصة مع قليل من مائها ونقلّب.
  add: [penne 400 g or gluten-free-pasta, water, salt]
  timer: 10
  skill: [boil-pasta]
  cue: تلين الحبة وتحفظ شكلها.
