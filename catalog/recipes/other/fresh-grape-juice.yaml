title: عصير عنب
aliases: [عصير العنب الطازج, عصير عنب أحمر, عنب فريش, Fresh Grape Juice]
about: يأخذ لونه من قشر الحبات الداكنة، وحلاوتها تكفيه في الغالب.
course: drink
serves: 3
minutes: {prep: 10}
equipment: [خلاط, مصفاة ناعمة]
picture: cold-drink purple
steps:
- do: نفصل حبات العنب عن العناقيد ونغسلها جيدًا، ونرمي الذابل منها.
  add: [grape 700 g (أحمر أو أسود)]
- do: نضعها في الخلاط مع الماء ونشغّله نبضات قصيرة، لأن البذور إذا طُحنت صار العصير مرًّا.
  add: [water 200 ml (بارد)]
  skill: [blend]
- do: نسكبه في المصفاة فوق إبريق، ونعصر القشور بالملعقة حتى تجف.
- do: نعدّل طعمه بعصير الليمون، ونشربه مع الثلج في يومه.
  add: [lemon-juice 2 tsp optional, ice optional]
