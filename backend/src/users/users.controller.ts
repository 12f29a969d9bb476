import { Body, Get, Patch } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { User } from '@ovoo/core';
import { CurrentUser } from '../auth/auth.decorators';
import { ApiController } from '../common/api-controller.decorator';
import { UpdateUserDto, UserDto } from './dto/user.dto';
import { UsersService } from './users.service';

@ApiController()
@ApiOkResponse({ type: UserDto })
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get('me')
  @ApiOperation({ summary: 'Get the signed-in user' })
  getUser(@CurrentUser() user: User): User {
    return user;
  }

  @Patch('me')
  @ApiOperation({ summary: "Change the signed-in user's language" })
  updateUser(@CurrentUser() user: User, @Body() body: UpdateUserDto): Promise<User> {
    return this.users.changeLocale(user, body.locale);
  }
}
