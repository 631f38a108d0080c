title: شكشوكة مصرية
aliases: [بيض بالقوطة, Egyptian Shakshouka]
about: شكشوكة مطاعم الفول، يُقلّب بيضها في الصلصة ولا يُترك عيونًا.
course: breakfast
labels: [classic]
serves: 3
minutes: {prep: 10, cook: 17}
picture: eggs orange
steps:
- do: نشوّح البصل والفلفل الرومي والفلفل الحار في الزيت 5 دقائق.
  add: [onion 1 (مفروم), green-bell-pepper 1 (مفروم), green-chili 1 optional, vegetable-oil 2 tbsp]
  timer: 5
  skill: [saute]
  cue: يلين البصل.
- do: نضيف الطماطم والملح والكمون ونطبخها 8 دقائق.
  add: [tomato 3 (مفرومة), salt 0.75 tsp, cumin 0.5 tsp]
  timer: 8
  cue: يجف ماء الطماطم.
- do: نكسر البيض فوقها ونقلّبه على نار هادئة 4 دقائق.
  add: [egg 5]
  timer: 4
  skill: [scramble]
  cue: يتماسك قطعًا طرية.
