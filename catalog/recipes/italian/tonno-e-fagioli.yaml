title: سلطة التونة والفاصوليا البيضاء
aliases: [سلطة تونة توسكانية, Tonno e Fagioli]
about: عشاء صيفي توسكاني لا يحتاج نارًا.
course: salad
serves: 4
minutes: {prep: 10, wait: 10}
picture: beans white
steps:
- do: ننقع البصل في الخل والملح 10 دقائق لتخف حدته.
  add: [red-onion 1 (شرائح رقيقة), grape-vinegar 2 tbsp, salt 0.25 tsp]
  wait: 10
  skill: [soak]
- do: نضيف الفاصوليا وزيت الزيتون والفلفل ونقلّب برفق.
  add: [cooked-white-bean 500 g (مشطوفة), olive-oil 4 tbsp, black-pepper 0.25 tsp]
  skill: [dress]
- do: نوزع التونة قطعًا كبيرة ونرش البقدونس.
  add: [canned-tuna 240 g (مصفاة), parsley 2 tbsp]
