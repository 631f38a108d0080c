title: شطة الكشري بالزيت
aliases: [شطة زيت, Koshari Chili Oil]
about: شطة أسوانية تُطفأ بالزيت الساخن، وتكفي منها قطرات على الطبق.
course: sauce
serves: 16
minutes: {prep: 5, cook: 7}
picture: sauce red
steps:
- do: نسخّن الزيت على نار هادئة 3 دقائق.
  add: [vegetable-oil 0.75 cup]
  timer: 3
  cue: يسخن دون أن يدخّن.
- do: نرفعه عن النار ونقلّب فيه الشطة والكمون والملح.
  add: [chili-powder 3 tbsp, cumin 0.5 tsp, salt 0.5 tsp]
  skill: [infuse]
  cue: يحمرّ الزيت ولا تسودّ الشطة.
- do: نضيف معجون الطماطم والخل بحذر، ونعيده إلى نار هادئة 4 دقائق، ثم نحفظه في الثلاجة.
  add: [tomato-paste 1 tbsp, vinegar 1 tbsp]
  timer: 4
  cue: يطفو الزيت أحمر صافيًا.
