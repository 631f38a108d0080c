title: حليب بالزنجبيل
aliases: [حليب زنجبيل, زنجبيل بالحليب, Gulf Ginger Milk]
about: شراب الكشتات، رحلات البر الشتوية، يُسخَّن على الجمر.
course: drink
serves: 4
minutes: {prep: 5, cook: 12}
picture: hot-drink cream
steps:
- do: نغلي الزنجبيل والهيل في الماء 7 دقائق.
  add: [ginger 30 g (مبشور), cardamom 3, water 1 cup]
  timer: 7
  skill: [infuse]
  cue: تقوى رائحته.
- do: نضيف الحليب والسكر ونسخنه 5 دقائق ثم نصفيه.
  add: [milk 3 cup or oat-milk, sugar 3 tbsp]
  timer: 5
  skill: [simmer]
  cue: يبدأ يرتفع.
