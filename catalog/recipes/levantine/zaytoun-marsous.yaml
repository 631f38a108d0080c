title: زيتون مرصوص
aliases: [رصيص, زيتون أخضر مكبوس, مخلل زيتون أخضر, Cracked Green Olives]
about: أول زيتون الموسم في فلسطين، يُرص بالحجر ليحلو أسرع.
course: side
serves: 24
minutes: {prep: 40, wait: 34560}
equipment: [مرطبان معقم]
picture: pickles green oval
steps:
- do: نرصّ كل حبة زيتون بضربة تشقها دون كسر نواتها.
  add: [raw-olive 1.5 kg]
  skill: [pound]
- do: ننقعه في الماء 3 أيام ونبدّله كل يوم.
  add: [water]
  wait: 4320
  skill: [soak]
- do: نعبئه مع شرائح الليمون والفلفل الحار، ونغمره بالماء المذاب فيه الملح، ونغطي سطحه بزيت الزيتون.
  add: [lemon 3, green-chili 4, water 1.25 l, salt 7 tbsp, olive-oil 4 tbsp]
- do: نتركه مغمورًا في مكان معتم 21 يومًا، وننفّس الغطاء من حين لآخر، ثم نحفظه في الثلاجة. نرميه إن ظهر عليه عفن أو فسدت رائحته.
  wait: 30240
  skill: [ferment]
