title: سلطة الكينوا
aliases: [سلطة كينوا بالرمان, تبولة الكينوا, Quinoa Salad]
about: تُغسل الكينوا قبل طبخها لتذهب مرارة قشرتها.
course: salad
serves: 4
minutes: {prep: 15, cook: 15, wait: 20}
picture: salad green
steps:
- do: نغسل الكينوا جيدًا، ونطبخها في الماء مغطاة على نار هادئة 15 دقيقة.
  add: [quinoa 1 cup, water 1.75 cup]
  timer: 15
  cue: يجف الماء وتظهر حلقة حول الحبة.
- do: نفردها لتبرد 20 دقيقة.
  wait: 20
- do: نخلطها بالخيار والبقدونس والنعناع وحب الرمان، ونتبّلها بالزيت وعصير الليمون والملح.
  add: [cucumber 2 (مكعبات صغيرة), parsley 1, mint 0.25, pomegranate 1, olive-oil 4 tbsp, lemon-juice 3 tbsp, salt 0.75 tsp]
  skill: [dress]
