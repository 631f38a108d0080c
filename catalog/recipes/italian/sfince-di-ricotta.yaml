title: سفينشي بالريكوتا
aliases: [إسفنج باليرمو المقلي, Sfince di San Giuseppe]
about: كرات مقلية جوفاء من باليرمو، واسمها قريب من الإسفنج المغاربي.
course: sweet
serves: 8
minutes: {prep: 30, cook: 40}
picture: fried-sweet golden ball
steps:
- do: نغلي الماء والزبدة والملح، ونضيف الدقيق دفعة واحدة ونحرك 3 دقائق.
  add: [water 250 ml, butter 50 g, salt pinch, flour 180 g]
  timer: 3
  skill: [choux]
  cue: تنفصل العجينة عن القدر.
- do: حين تفتر ندخل البيض واحدة واحدة حتى تصير لامعة لينة.
  add: [egg 5]
- do: نسقط منها بالملعقة في زيت غزير حرارته 165 درجة، ونقلّبها 10 دقائق للدفعة.
  add: [vegetable-oil]
  timer: 10
  skill: [deep-fry]
  cue: تتشقق وتتضاعف وتتحمر.
- do: ننخل الريكوتا مع سكر البودرة ونغطي بها الكرات الباردة، ونزينها بالفواكه المسكرة والفستق الحلبي.
  add: [ricotta 500 g (مصفاة), powdered-sugar 130 g, candied-fruit 50 g, pistachio 30 g optional]
