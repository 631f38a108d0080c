title: شعرية باللبن
aliases: [شعرية بالسكر والحليب, Egyptian Milk Vermicelli]
about: شعرية محمّرة تُحلّى وتُسقى بالحليب، عشاء الصغار في ليالي البرد.
course: breakfast
labels: [kids]
serves: 4
minutes: {prep: 3, cook: 17}
picture: porridge golden threads
steps:
- do: نحمّر الشعرية في السمن على نار متوسطة 4 دقائق مع التقليب.
  add: [vermicelli 200 g, ghee 2 tbsp or coconut-oil]
  timer: 4
  skill: [toast]
  cue: تصير ذهبية.
- do: نضيف الماء الساخن بحذر، ونغطيها على نار هادئة 8 دقائق.
  add: [water 1.5 cup]
  timer: 8
  cue: تلين وتتشرب الماء.
- do: نضيف السكر والحليب والفانيليا ونتركها 4 دقائق.
  add: [sugar 5 tbsp, milk 2.5 cup or oat-milk, vanilla 0.5 tsp]
  timer: 4
  cue: يبدأ الحليب الغليان.
