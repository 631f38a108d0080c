title: باستا بالسلمون المدخن والكريمة
aliases: [مكرونة بالسلمون, فارفالي بالسلمون, Farfalle al Salmone]
about: راجت في إيطاليا في الثمانينيات وما زالت من أطباق عشاء الأعياد.
course: main
serves: 4
minutes: {prep: 10, cook: 20}
picture: short-pasta pink
steps:
- do: نسلق المعكرونة في ماء مغلي قليل الملح 11 دقيقة.
  add: [farfalle 400 g or gluten-free-pasta, water, salt]
  timer: 11
  skill: [boil-pasta]
  cue: تلين عقدتها الوسطى.
- do: في الأثناء نشوّح الشالوت في الزبدة على نار هادئة 4 دقائق.
  add: [shallot 2 (مفروم), butter 25 g or olive-oil]
  timer: 4
  skill: [saute]
  cue: يلين دون أن يتلون.
- do: نضيف الكريمة والسلمون والفلفل ونسخنها 3 دقائق.
  add: [cooking-cream 250 ml or oat-cream or coconut-cream, smoked-salmon 200 g (شرائط), black-pepper 0.25 tsp]
  timer: 3
  cue: يفتح لون السلمون.
- do: نقلّب المعكرونة في الصلصة مع قليل من ماء السلق، ونرش الثوم المعمر.
  add: [chive 2 tbsp (مفروم)]
