title: شربت نومي بصرة
aliases: [عصير نومي بصرة, شربت لومي, Noomi Basra Sherbet]
about: شراب بارد من الليمون المجفف الذي كان يدخل العراق من ميناء البصرة فسُمّي باسمها.
course: drink
serves: 6
minutes: {prep: 10, wait: 360}
picture: cold-drink brown
steps:
- do: نكسر اللومي وننزع بذوره كلها لأنها مرّة.
  add: [dried-lime 8]
- do: ننقعه في الماء في الثلاجة 6 ساعات.
  add: [water 1.5 l]
  wait: 360
  skill: [soak]
- do: نصفيه بمصفاة ناعمة، ونذيب فيه السكر ونقدّمه بالثلج.
  add: [sugar 150 g, ice]
