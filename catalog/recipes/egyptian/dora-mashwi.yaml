title: ذرة مشوية على الفحم
aliases: [درة مشوي, كوز درة, Egyptian Grilled Corn]
about: كيزان الصيف على الكورنيش، يُهوّى فحمها بمروحة من الريش.
course: side
serves: 4
minutes: {prep: 5, cook: 12}
equipment: [شواية]
picture: vegetables yellow
steps:
- do: ننزع أغلفة الذرة وشواشيها، ونحتفظ ببعض الأغلفة.
  add: [corn-on-the-cob 4]
- do: نشويها فوق الجمر 12 دقيقة ونديرها كلما طقطقت.
  timer: 12
  skill: [grill]
  cue: تتحمر الحبات وتسودّ في مواضع.
- do: نذيب الملح في الماء وندهنها به، ونقدّمها في أغلفتها.
  add: [salt 2 tsp, water 0.5 cup]
